import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/frame/CrashGuard';
import { startApp, useStarted } from './src/context/startup';
import Root from './src/navigation/Root';
import './src/services/wording/language';
import { queryClient } from './src/services/server/queryCache';
import { colors } from './src/styles/colors';
import { COLUMN_WIDTH } from './src/styles/metrics';

startApp();

export default function App() {
  const started = useStarted();
  return (
    <View style={styles.page}>
      <StatusBar style="light" />
      <View style={styles.column}>
        <SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <CrashGuard>{started && <Root />}</CrashGuard>
          </QueryClientProvider>
        </SafeAreaProvider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
