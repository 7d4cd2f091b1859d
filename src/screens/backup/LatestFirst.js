import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';

const SHOWN_AT_FIRST = 3;

/** The latest few copies, so that every place that has some stays in reach, and the rest on a tap. */
export function LatestFirst({ copies, renderRow }) {
  const [isUnfolded, setUnfolded] = useState(false);
  const shown = isUnfolded ? copies : copies.slice(0, SHOWN_AT_FIRST);
  return (
    <View>
      {shown.map(renderRow)}
      {shown.length < copies.length && (
        <Button label={`Show all ${copies.length}`} onPress={() => setUnfolded(true)} />
      )}
    </View>
  );
}
