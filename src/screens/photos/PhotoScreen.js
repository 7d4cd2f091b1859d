import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { IconButton } from '../../components/Button.js';
import { Fill } from '../../components/Layout.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useServices } from '../../contexts/services.js';
import { space } from '../../theme/tokens.js';

const CLOSE_UP = 2.5;

export function Photo({ name, width = '100%', height }) {
  const { photos } = useServices();
  const { data: source, isError } = useQuery({
    queryKey: ['photo', name],
    queryFn: () => photos.source(name),
    staleTime: 'static',
  });
  if (isError) {
    return (
      <View style={{ width, padding: space.md }}>
        <Notice message="This photo is no longer on the phone." />
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel="Challan photo"
      source={source}
      resizeMode="contain"
      style={{ width, height }}
    />
  );
}

export function PhotoScreen({ route }) {
  const [zoom, setZoom] = useState(1);
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const toggle =
    zoom === 1 ? (
      <IconButton icon="magnify-plus-outline" label="Zoom in" onPress={() => setZoom(CLOSE_UP)} />
    ) : (
      <IconButton icon="magnify-minus-outline" label="Zoom out" onPress={() => setZoom(1)} />
    );
  return (
    <Screen title="Challan photo" actions={toggle}>
      <Fill onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView>
          <ScrollView horizontal>
            <Photo name={route.params.name} width={width * zoom} height={height * zoom} />
          </ScrollView>
        </ScrollView>
      </Fill>
    </Screen>
  );
}
