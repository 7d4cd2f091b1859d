import { View } from 'react-native';
import { Dialog } from '../components/Dialog.js';
import { MenuRow } from '../components/MenuRow.js';
import { useOverlays } from '../contexts/overlays.js';

/** Offers `{ icon, label, caption, onPress }` items in the dialog. A false item is left out. */
export function useMenu() {
  const { present } = useOverlays();
  return (title, items) =>
    present((close) => (
      <Dialog title={title} onCancel={close}>
        <View>
          {items.filter(Boolean).map((item, index) => (
            <MenuRow
              key={index}
              {...item}
              trailing={null}
              onPress={() => {
                close();
                item.onPress();
              }}
            />
          ))}
        </View>
      </Dialog>
    ));
}
