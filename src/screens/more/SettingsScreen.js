import { View } from 'react-native';
import app from '../../../app.json';
import { NameField, TextField } from '../../components/form/TextField.js';
import { SwitchField } from '../../components/form/Toggles.js';
import { Card, Page } from '../../components/Layout.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useOverlays } from '../../contexts/overlays.js';
import { useServices, useSetting } from '../../contexts/services.js';
import { FormDialog } from '../../dialogs/FormDialog.js';
import { useAction } from '../../hooks/useAction.js';
import { useForm } from '../../hooks/useForm.js';
import { dotted } from '../../utils/text.js';

function PreferenceDialog({ name, value, close, ...input }) {
  const form = useForm({ [name]: value });
  return (
    <FormDialog
      title={input.label}
      form={form}
      save={useServices().settings.savePreferences}
      close={close}
    >
      <TextField autoFocus selectTextOnFocus {...input} {...form.field(name)} />
    </FormDialog>
  );
}

function PreferenceRow({ icon, ...preference }) {
  const { present } = useOverlays();
  const value = String(useSetting(preference.name));
  return (
    <MenuRow
      icon={icon}
      label={preference.label}
      caption={value}
      onPress={() =>
        present((close) => <PreferenceDialog {...preference} value={value} close={close} />)
      }
    />
  );
}

function ContractorDialog({ contractor, close }) {
  const form = useForm(contractor);
  const { settings } = useServices();
  return (
    <FormDialog title="Name on printouts" form={form} save={settings.savePreferences} close={close}>
      <NameField autoFocus label="Your name or firm" {...form.field('contractorName')} />
      <TextField label="Your phone" inputMode="tel" {...form.field('contractorPhone')} />
    </FormDialog>
  );
}

function ContractorRow() {
  const { present } = useOverlays();
  const contractorName = useSetting('contractorName');
  const contractorPhone = useSetting('contractorPhone');
  const contractor = { contractorName, contractorPhone };
  return (
    <MenuRow
      icon="card-account-details-outline"
      label="Name on printouts"
      caption={dotted(contractorName, contractorPhone) || 'Add your name and phone'}
      onPress={() => present((close) => <ContractorDialog contractor={contractor} close={close} />)}
    />
  );
}

export function SettingsScreen() {
  const { lock } = useServices();
  const [act] = useAction();
  const appLock = useSetting('appLock');
  return (
    <Screen title="Settings">
      <Page>
        <Card>
          <View>
            <ContractorRow />
            <PreferenceRow
              name="currencySymbol"
              icon="currency-inr"
              label="Currency symbol"
              hint="Amounts are not converted"
            />
            <PreferenceRow
              name="hoursPerDay"
              icon="clock-outline"
              label="Hours per day"
              inputMode="decimal"
              hint="Sets the suggested overtime rate, and the hours in a hajri"
            />
            <SwitchField
              icon="lock-outline"
              label="App lock"
              hint="Ask for the phone’s fingerprint, face or passcode"
              value={appLock}
              onChange={(on) => act(() => lock.setEnabled(on), 'App lock')}
            />
          </View>
        </Card>
        <Card title={`Sahul ${app.expo.version}`}>
          <Text variant="caption">
            Your books stay on this phone, and in the backups that you send yourself. Sahul has no
            account and collects nothing.
          </Text>
        </Card>
      </Page>
    </Screen>
  );
}
