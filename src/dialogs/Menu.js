import { View } from 'react-native';
import { MenuRow } from '../components/MenuRow.js';
import { Dialog } from './Dialog.js';

/** Offers `{ icon, label, caption, onPress }` items. A false item is left out. */
export function Menu({ title, items, close }) {
  return (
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
  );
}
