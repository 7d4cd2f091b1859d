// The list of materials and their units, which every site shares.
import { useNavigation } from '@react-navigation/native';
import { AddButton } from '../../components/AddButton.js';
import { FormScreen, withDraft } from '../../components/form/FormScreen.js';
import { Card } from '../../components/Layout.js';
import { EntryRow, List } from '../../components/List.js';
import { Screen } from '../../components/Screen.js';
import { useBooks } from '../../contexts/services.js';
import { useForm } from '../../hooks/useForm.js';
import { useLink } from '../../hooks/useLink.js';
import { materialDraft, materialList } from '../../queries/stock.js';
import { useRead } from '../../queries/useRead.js';
import { unitWord } from '../../utils/quantity.js';
import { MaterialFields } from './MaterialField.js';

export function MaterialListScreen() {
  const link = useLink();
  const materials = useRead(materialList);
  return (
    <Screen title="Materials and units">
      <List
        fits={13}
        rows={materials}
        renderRow={(material) => (
          <EntryRow
            title={material.name}
            value={unitWord(material)}
            tone="muted"
            {...link('MaterialForm', { id: material.id })}
          />
        )}
      />
      <AddButton label="Add material" {...link('MaterialForm')} />
    </Screen>
  );
}

function MaterialForm({ draft }) {
  const navigation = useNavigation();
  const { materials } = useBooks();
  const form = useForm(draft);
  return (
    <FormScreen
      title={draft.id ? 'Edit material' : 'New material'}
      form={form}
      save={materials.save}
      removal={{
        what: 'material',
        message: 'It leaves the list at every site.',
        remove: materials.remove,
      }}
    >
      <Card>
        <MaterialFields form={form} onTake={(id) => navigation.replace('MaterialForm', { id })} />
      </Card>
    </FormScreen>
  );
}

export const MaterialFormScreen = withDraft(materialDraft, MaterialForm, () => [[materialList]]);

MaterialListScreen.opensWith = () => [[materialList]];
