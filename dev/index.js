import { Platform } from 'react-native';

if (Platform.OS === 'web') {
    require('./browser/entry');
} else {
    require('./phoneEntry');
}
