import { Platform } from 'react-native';
import { JsTabNavigator } from '@/components/navigation/JsTabNavigator';
import { NativeTabNavigator } from '@/components/navigation/NativeTabNavigator';

export default Platform.OS === 'ios' ? NativeTabNavigator : JsTabNavigator;
