import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Overrides the status bar's style while the screen, with a picture beneath the bar, has focus. */
export function FocusedStatusBar({ style }: { style: 'light' | 'dark' }) {
  return useIsFocused() && <StatusBar style={style} />;
}
