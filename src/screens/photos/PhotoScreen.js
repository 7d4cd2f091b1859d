import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { Fill } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { space } from '../../theme/tokens.js';
import { Photo } from './Photo.js';

const CLOSE_UP = 2.5;

export function PhotoScreen({ route }) {
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const toggle =
    zoom === 1 ? (
      <IconButton icon="magnify-plus-outline" label="Zoom in" onPress={() => setZoom(CLOSE_UP)} />
    ) : (
      <IconButton icon="magnify-minus-outline" label="Zoom out" onPress={() => setZoom(1)} />
    );
  const missing = (
    <View style={{ width, padding: space.md }}>
      <Notice message="This photo is no longer on the phone." />
    </View>
  );
  return (
    <Screen title="Photo" actions={toggle}>
      <Fill onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView>
          <ScrollView horizontal>
            <Photo
              name={route.params.name}
              resizeMode="contain"
              // Otherwise Android decodes it at its first size, and zooming enlarges that.
              resizeMethod="none"
              style={{ width: width * zoom, height: height * zoom }}
              whenMissing={missing}
            />
          </ScrollView>
        </ScrollView>
      </Fill>
    </Screen>
  );
}
