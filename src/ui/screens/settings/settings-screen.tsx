import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Preferences } from '../../../domain/job';
import { selectOutputBytes } from '../../../services/app/state';
import { AccuracyRow } from '../../components/accuracy-row';
import { Button } from '../../components/buttons';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { useShowError } from '../../components/error-toast';
import { LinkRow, Row, SwitchRow } from '../../components/rows';
import { TabScreen } from '../../components/screen';
import { useAppState, useServices } from '../../hooks/use-services';
import { formatBytes } from '../../text/format';
import { PLATFORM_WORDING } from '../../text/platform-wording';
import { Section, SectionScrollView } from './section';

export function SettingsScreen() {
  const { library } = useServices();
  const navigation = useNavigation();
  const showError = useShowError();
  const preferences = useAppState((state) => state.preferences);
  const outputBytes = useAppState(selectOutputBytes);
  const [isClearing, setIsClearing] = useState(false);

  function updatePreferences(changes: Partial<Preferences>): void {
    library.updatePreferences(changes).catch(showError);
  }

  return (
    <TabScreen title="Settings">
      <SectionScrollView>
        <Section title="New videos">
          <AccuracyRow
            title="Default accuracy"
            value={preferences.defaultAccuracy}
            onChange={(defaultAccuracy) => updatePreferences({ defaultAccuracy })}
          />
          <SwitchRow
            title="Keep date and location"
            detail="Copies them from the original"
            value={preferences.defaultKeepMetadata}
            onChange={(defaultKeepMetadata) => updatePreferences({ defaultKeepMetadata })}
          />
        </Section>
        <Section title="Storage">
          <SwitchRow
            title="Delete outputs after saving"
            detail={PLATFORM_WORDING[library.saveTarget].deleteAfterSaveDetail}
            value={preferences.deleteAfterSave}
            onChange={(deleteAfterSave) => updatePreferences({ deleteAfterSave })}
          />
          <Row title={formatBytes(outputBytes)} detail="Used by enhanced videos">
            <Button
              kind="secondary"
              label="Clear"
              disabled={outputBytes === 0}
              onPress={() => setIsClearing(true)}
            />
          </Row>
        </Section>
        <Section title="About">
          <Row
            icon="shield-lock-outline"
            title="Everything runs on this device"
            detail="Nothing is uploaded. There's no account, no tracking and no watermark."
          />
          <LinkRow
            icon="heart-outline"
            title="Credits"
            detail="The footage, type and code we build on"
            onPress={() => navigation.navigate('Credits')}
          />
        </Section>
      </SectionScrollView>
      {isClearing && (
        <ConfirmDialog
          title="Clear all enhanced videos?"
          detail={`This frees ${formatBytes(outputBytes)}. Any that you haven't saved or shared will have to be enhanced again.`}
          confirmLabel="Clear"
          onConfirm={() => library.clearOutputs()}
          onClose={() => setIsClearing(false)}
        />
      )}
    </TabScreen>
  );
}
