import Banner from '../Banner';

/** Shows a notice from utilities/accountNotices, or nothing when `notice` is null. */
export default function NoticeBanner({ notice, onRetry }) {
    if (!notice) {
        return null;
    }
    const { canRetry, ...bannerProps } = notice;
    return <Banner {...bannerProps} actionLabel={canRetry ? 'Try again' : undefined} onAction={onRetry} />;
}
