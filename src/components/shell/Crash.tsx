import { hide } from 'expo-splash-screen';
import { t } from 'i18next';
import { View } from 'react-native';
import { themed } from '../../theme';
import { Blank, Button } from '../common';

/** Stands in for an app that would have crashed. */
export function Crash({ resetErrorBoundary }: { resetErrorBoundary: () => void }) {
  return (
    <View style={useStyles().screen} onLayout={() => hide()}>
      <Blank icon="bandage-outline" text={t('common.crashTitle')} note={t('common.crashBody')}>
        <Button title={t('common.crashAction')} onPress={resetErrorBoundary} />
      </Blank>
    </View>
  );
}

const useStyles = themed((palette) => ({ screen: { flex: 1, backgroundColor: palette.ground } }));
