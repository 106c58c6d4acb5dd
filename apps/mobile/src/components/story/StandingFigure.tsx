/** A whole person with a shadow on the ground. */
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonFigure } from '../people';

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    left: '10%',
    bottom: '-3%',
    width: '80%',
    height: '9%',
    borderRadius: '50%',
    backgroundColor: '#2A204A38',
  },
});

export function StandingFigure(props: ComponentProps<typeof PersonFigure>): ReactElement {
  return (
    <View>
      <View style={styles.shadow} />
      <PersonFigure {...props} />
    </View>
  );
}
