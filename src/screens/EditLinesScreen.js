import LineEditor from '../components/create/LineEditor';
import LoadingView from '../components/LoadingView';
import Screen from '../components/Screen';
import StateView from '../components/StateView';
import { useEditablePage } from '../hooks/create/useEditablePage';
import { useSavedLineEditor } from '../hooks/create/useSavedLineEditor';

export default function EditLinesScreen({ navigation, route }) {
    const { status, resource: page } = useEditablePage(route.params.pageId);

    if (status === 'ready') {
        return <SavedLineEditor page={page} onClose={navigation.goBack} />;
    }
    return (
        <Screen title="Edit lines" onBack={navigation.goBack} isScrollable>
            {status === 'loading' ? (
                <LoadingView message="Opening your page…" />
            ) : (
                <StateView
                    icon="image-broken-variant"
                    title="This page won’t open"
                    message="Part of it couldn’t be read. Nothing was changed or deleted."
                    actionLabel="Try again"
                    onAction={() => navigation.replace('EditLines', route.params)}
                />
            )}
        </Screen>
    );
}

// A component of its own, because its hooks need the loaded page.
function SavedLineEditor({ page, onClose }) {
    return <LineEditor {...useSavedLineEditor(page, onClose)} doneLabel="Save" />;
}
