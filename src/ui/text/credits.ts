import type { Message } from './messages';

export const CREDITS: { heading: string; entries: Message[] }[] = [
  {
    heading: 'Pictures and footage that Burnish learned from',
    entries: [
      { title: 'CID22', detail: 'Cloudinary, with many originals from Pexels\nCC BY-SA 4.0' },
      { title: 'GB82', detail: 'Gianni Rosato · CC0 1.0' },
      {
        title: 'Lomiri wallpapers',
        detail:
          'Aitzol Berasategi, Jakub Mede and Trevor "Freespace" (CC BY 4.0), Clemens Engelhardt (CC0 1.0)',
      },
      { title: 'WeSaturate photographs', detail: 'WeSaturate contributors · CC0 1.0' },
      { title: 'Tears of Steel', detail: 'Blender Foundation · CC BY 3.0' },
      { title: 'IoT DevKit sample videos', detail: 'Intel · CC BY 4.0' },
      { title: 'SAM 2 demo videos', detail: 'Meta · Apache 2.0' },
      { title: 'Android test media', detail: 'The Android Open Source Project · Apache 2.0' },
      { title: 'OpenCV samples', detail: 'OpenCV contributors · Apache 2.0 and BSD 3-Clause' },
      { title: 'imageio samples', detail: 'imageio contributors · BSD 2-Clause' },
      { title: 'JPEG XL test data', detail: 'JPEG XL Project Authors · BSD 3-Clause' },
    ],
  },
  {
    heading: 'Type and icons',
    entries: [
      { title: 'Manrope', detail: 'The Manrope Project Authors · SIL Open Font License 1.1' },
      { title: 'Material Design Icons', detail: 'Pictogrammers · Apache 2.0' },
    ],
  },
  {
    heading: 'Software',
    entries: [
      { title: 'Mediabunny', detail: 'Vanilagy · MPL 2.0 · Source at github.com/Vanilagy/mediabunny' },
      { title: 'ONNX Runtime', detail: 'Microsoft · MIT' },
      { title: 'React and React Native', detail: 'Meta · MIT' },
      { title: 'Expo', detail: '650 Industries · MIT' },
      { title: 'React Native WebGPU', detail: 'William Candillon · MIT\nBuilt on Dawn · BSD 3-Clause' },
      { title: 'React Native Paper', detail: 'Callstack · MIT' },
      {
        title: 'Reanimated, Gesture Handler, Screens and SVG',
        detail: 'Software Mansion and contributors · MIT',
      },
      { title: 'Comlink', detail: 'Google · Apache 2.0' },
      { title: 'pbf', detail: 'Mapbox · BSD 3-Clause' },
      {
        title: 'React Navigation, React Native for Web, Async Storage, Safe Area Context, Zod and Zustand',
        detail: 'Their authors and contributors · MIT',
      },
    ],
  },
];
