// The development entry. It runs the real platform, unless `?scenario=NAME` hands in stand-ins.
import { registerRootComponent } from 'expo';
import { createApp } from '../create-app';
import { createPlatform } from '../create-platform';
import { applyScenarios } from './scenarios/scenarios';

const scenarioNames = new URLSearchParams(globalThis.location?.search).getAll('scenario');
const { repositories, ...platform } = applyScenarios(createPlatform(), scenarioNames);

registerRootComponent(createApp(platform, repositories));
