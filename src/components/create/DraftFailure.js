import { MAX_PHOTO_MEGAPIXELS } from '../../utilities/create/photoLimits';
import Button from '../Button';
import StateView from '../StateView';

const FAILURES = {
    tooLarge: {
        title: 'This photo is too large',
        message: `Linnet opens photos of up to ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    },
    unreadable: { title: 'We can’t open this photo', message: 'The file seems to be empty or damaged.' },
    unreadableCopy: { title: 'We can’t open this page’s photo', message: 'The page itself is unchanged.' },
    unconvertible: { title: 'We couldn’t draw this page' },
};

/** `status` is a key of FAILURES. Only a failed conversion can succeed with the same photo. */
export default function DraftFailure({ status, hasChanges = true, onRetry, onChoosePhoto }) {
    const stateProps = { icon: 'image-broken-variant', ...FAILURES[status] };

    if (status === 'unconvertible') {
        const message = hasChanges ? 'Your photo and your changes are still here.' : 'Your photo is still here.';
        return (
            <StateView {...stateProps} message={message} actionLabel="Try again" onAction={onRetry}>
                <Button variant="text" label="Choose another photo" onPress={onChoosePhoto} />
            </StateView>
        );
    }
    return <StateView {...stateProps} actionLabel="Choose another photo" onAction={onChoosePhoto} />;
}
