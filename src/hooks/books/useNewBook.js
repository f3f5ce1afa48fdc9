import { useNavigation } from '@react-navigation/native';
import { useServices } from '../useServices';

/** Returns `openNewBook()`. */
export function useNewBook() {
    const navigation = useNavigation();
    const { device } = useServices();
    return () => navigation.navigate('Book', { bookId: device.createUuid() });
}
