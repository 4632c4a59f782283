import { Toaster } from 'burnt/web';
import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { App } from '../src/app/App';
import type { ContentPack } from '../src/core/content/types';
import type { DevServices } from './createDevServices';
import { DevControls } from './DevControls';

/** From this window width, the browser preview shows the app at the size of a phone. */
const MIN_FRAMED_WINDOW_WIDTH = 900;

/** The app, with the dev controls outside its screens. */
export function DevShell({
  services,
  contentPack,
  hasDevTab,
}: {
  services: DevServices;
  contentPack: ContentPack;
  hasDevTab: boolean;
}): ReactNode {
  const [launchCount, setLaunchCount] = useState(0);
  const [areControlsOpen, setAreControlsOpen] = useState(false);
  const { width } = useWindowDimensions();
  const isFramed = Platform.OS === 'web' && width >= MIN_FRAMED_WINDOW_WIDTH;
  return (
    <View style={styles.window}>
      <View style={isFramed ? styles.phoneFrame : styles.fullWindow}>
        <App key={launchCount} services={services} contentPack={contentPack} />
      </View>
      {hasDevTab && (
        <View style={styles.panel}>
          <Pressable
            role="button"
            aria-label="Dev controls"
            hitSlop={12}
            onPress={() => setAreControlsOpen(!areControlsOpen)}
            style={styles.toggle}
          >
            <Text style={styles.toggleLabel}>{'D\nE\nV'}</Text>
          </Pressable>
          {areControlsOpen && (
            <View style={styles.controls}>
              <DevControls services={services} onRelaunch={() => setLaunchCount(launchCount + 1)} />
            </View>
          )}
        </View>
      )}
      <Toaster position="top-center" theme="system" />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center', backgroundColor: '#D8DAE2' },
  fullWindow: { flex: 1 },
  phoneFrame: {
    width: 390,
    height: 844,
    maxHeight: '96%',
    alignSelf: 'center',
    borderRadius: 24,
    overflow: 'hidden',
  },
  panel: { position: 'absolute', right: 0, flexDirection: 'row', alignItems: 'center' },
  toggle: {
    backgroundColor: '#151B2C',
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    paddingHorizontal: 3,
    paddingVertical: 6,
  },
  toggleLabel: { color: '#FFFFFF', fontSize: 10 },
  controls: {
    width: 240,
    backgroundColor: '#151B2C',
    borderTopLeftRadius: 12,
    borderBottomLeftRadius: 12,
  },
});
