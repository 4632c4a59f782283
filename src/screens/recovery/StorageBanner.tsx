import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { giveFeedback } from '../../state/feedback';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  loadNoticeDismissed,
  saveRetryRequested,
  selectStorageStatus,
} from '../../state/persistence/storageStatusSlice';
import { ScreenControls } from '../../ui/layout/ScreenBars';
import { Notice } from '../../ui/Notice';

const LOAD_MESSAGES = {
  recovered:
    'Some saved data was damaged, so it was recovered from an automatic copy. Your latest answers may be missing.',
  damaged: 'Some saved data was damaged and could not be recovered. Everything else was kept.',
};
const UNSAVED_MESSAGE =
  'Your latest changes are not saved yet. Free some storage space before you close the app.';

/** Reports storage problems above every screen. */
export function StorageBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const { hasUnsavedChanges, loadNotice } = useAppSelector(selectStorageStatus);

  useEffect(() => {
    if (hasUnsavedChanges) dispatch(giveFeedback('error', UNSAVED_MESSAGE));
  }, [dispatch, hasUnsavedChanges]);

  if (!hasUnsavedChanges && !loadNotice) return null;
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.banner}>
      <ScrollView alwaysBounceVertical={false}>
        <ScreenControls>
          {hasUnsavedChanges && (
            <Notice
              isBanner
              tone="error"
              icon="content-save-alert-outline"
              message={UNSAVED_MESSAGE}
              action={{ label: 'Retry', onPress: () => dispatch(saveRetryRequested()) }}
            />
          )}
          {loadNotice && (
            <Notice
              isBanner
              tone="warning"
              icon={loadNotice === 'recovered' ? 'backup-restore' : 'alert-outline'}
              message={LOAD_MESSAGES[loadNotice]}
              action={{ label: 'OK', onPress: () => dispatch(loadNoticeDismissed()) }}
            />
          )}
        </ScreenControls>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  banner: { maxHeight: '35%' },
});
