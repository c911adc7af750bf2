import { ScrollView, StyleSheet } from 'react-native';

import { SegmentedControl } from '../../components/controls/SegmentedControl.js';
import { SwitchRow } from '../../components/controls/SwitchRow.js';
import { Card } from '../../components/layout/Card.js';
import { Screen } from '../../components/layout/Screen.js';
import { SectionHeading } from '../../components/layout/SectionHeading.js';
import { About } from '../../components/settings/About.js';
import { StrumSpeedSlider } from '../../components/settings/StrumSpeedSlider.js';
import { TuningPicker } from '../../components/settings/TuningPicker.js';
import { COLUMN_STYLE, SPACE } from '../../constants/theme.js';
import { useStoredValue } from '../../contexts/StoresContext.js';
import { useUpdateSettings } from '../../hooks/useUpdateDocument.js';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };
const ACCIDENTAL_LABELS = { sharp: 'Sharps', flat: 'Flats' };

export function SettingsScreen() {
  const settings = useStoredValue('settings');
  const updateSettings = useUpdateSettings();

  const bindSetting = (settingName) => ({
    value: settings[settingName],
    onChange: (value) => updateSettings({ [settingName]: value }),
  });

  return (
    <Screen title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <SectionHeading title="Tuning" />
        <TuningPicker {...bindSetting('tuning')} />
        <SectionHeading title="Diagrams" />
        <Card>
          <SwitchRow
            label="Left-handed"
            description="Mirrors the strings"
            {...bindSetting('leftHanded')}
          />
        </Card>
        <SectionHeading title="Appearance" />
        <SegmentedControl
          label="Appearance"
          labelsByValue={APPEARANCE_LABELS}
          {...bindSetting('appearance')}
        />
        <SectionHeading title="Note naming" />
        <SegmentedControl
          label="Note naming"
          labelsByValue={ACCIDENTAL_LABELS}
          {...bindSetting('accidentals')}
        />
        <SectionHeading title="Sound" />
        <StrumSpeedSlider {...bindSetting('strumMs')} />
        <SectionHeading title="About" />
        <About />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, gap: SPACE.sm, paddingTop: SPACE.sm },
});
