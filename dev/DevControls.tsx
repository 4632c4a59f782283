import { millisecondsInDay } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { toTimestamp } from '../src/core/time';
import type { DevServices } from './createDevServices';
import { PURCHASE_OUTCOMES, type FakeStoreState } from './fakes/createFakePurchaseService';

const EXPIRY_DAY_OFFSETS = [-1, 1, 30];
const CLOCK_DAY_OFFSETS = [-1, 1, 7, 30];

interface DevControlsProps {
  services: DevServices;
  onRelaunch: () => void;
}

function ControlGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      {children}
    </View>
  );
}

function Control({
  label,
  isSelected = false,
  onPress,
}: {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={[styles.control, isSelected && styles.selectedControl]}
    >
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

function formatSignedDays(dayOffset: number): string {
  return `${dayOffset > 0 ? '+' : ''}${dayOffset} d`;
}

/** Sets the state of the fake store and of the clock. */
export function DevControls({
  services: { clock, purchases },
  onRelaunch,
}: DevControlsProps): ReactNode {
  const [{ storeState, nowMs }, setReadings] = useState({
    storeState: purchases.getState(),
    nowMs: clock.getNowMs(),
  });

  function readServices(): void {
    setReadings({ storeState: purchases.getState(), nowMs: clock.getNowMs() });
  }

  function updateStore(changes: Partial<FakeStoreState>): void {
    purchases.updateState(changes);
    readServices();
  }

  function setClock(timeMs: number): void {
    clock.setNowMs(timeMs);
    readServices();
    onRelaunch();
  }

  function setExpiry(monthlyExpiresAt: string | null): void {
    updateStore({ monthlyExpiresAt });
    onRelaunch();
  }

  return (
    <>
      <ControlGroup title="Next purchase">
        {PURCHASE_OUTCOMES.map((outcome) => (
          <Control
            key={outcome}
            label={outcome}
            isSelected={outcome === storeState.nextOutcome}
            onPress={() => updateStore({ nextOutcome: outcome })}
          />
        ))}
      </ControlGroup>
      <ControlGroup title="Connectivity">
        <Control
          label="online"
          isSelected={storeState.isOnline}
          onPress={() => updateStore({ isOnline: true })}
        />
        <Control
          label="offline"
          isSelected={!storeState.isOnline}
          onPress={() => updateStore({ isOnline: false })}
        />
      </ControlGroup>
      <ControlGroup
        title={`Monthly expiry: ${storeState.monthlyExpiresAt?.slice(0, 10) ?? 'none'}`}
      >
        {EXPIRY_DAY_OFFSETS.map((dayOffset) => (
          <Control
            key={dayOffset}
            label={`now ${formatSignedDays(dayOffset)}`}
            onPress={() => setExpiry(toTimestamp(clock.getNowMs() + dayOffset * millisecondsInDay))}
          />
        ))}
        <Control label="none" onPress={() => setExpiry(null)} />
      </ControlGroup>
      <ControlGroup title={`Clock: ${new Date(nowMs).toDateString()}`}>
        {CLOCK_DAY_OFFSETS.map((dayOffset) => (
          <Control
            key={dayOffset}
            label={formatSignedDays(dayOffset)}
            onPress={() => setClock(clock.getNowMs() + dayOffset * millisecondsInDay)}
          />
        ))}
        <Control label="real time" onPress={() => setClock(Date.now())} />
      </ControlGroup>
      <ControlGroup title="Events">
        <Control label="approve pending" onPress={purchases.approvePendingPurchase} />
        <Control label="refund lifetime" onPress={() => updateStore({ ownsLifetime: false })} />
        <Control label="relaunch" onPress={onRelaunch} />
      </ControlGroup>
    </>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 10 },
  title: { width: '100%', color: '#C3CDF5', fontSize: 12 },
  control: {
    backgroundColor: '#2B3350',
    borderRadius: 8,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  selectedControl: { backgroundColor: '#2547D0' },
  label: { color: '#FFFFFF', fontSize: 13 },
});
