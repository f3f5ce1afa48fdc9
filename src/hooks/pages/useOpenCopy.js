import { useNavigation } from '@react-navigation/native';
import { useAction } from '../useAction';
import { CREATE_PAGE_FAILURE, useCreatePage } from './useCreatePage';

/** Returns the `[openCopy, mutation]` of an action that creates a page from `loadFields(original)` and opens Canvas. */
export function useOpenCopy(loadFields, failureMessage = CREATE_PAGE_FAILURE) {
    const navigation = useNavigation();
    const createPage = useCreatePage();

    return useAction(
        async (original) => {
            // The second tap of a double tap can land while Canvas slides in.
            if (navigation.isFocused()) {
                const page = await createPage(await loadFields(original));
                navigation.navigate('Canvas', { pageId: page.id });
            }
        },
        { failureMessage },
    );
}
