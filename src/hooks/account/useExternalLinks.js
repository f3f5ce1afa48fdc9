import { useDialog } from '../useDialog';
import { useServices } from '../useServices';

/** Returns functions that open the web pages which the app links to. */
export function useExternalLinks() {
    const { api, device, subscription } = useServices();
    const { showMessage } = useDialog();

    async function openUrl(url) {
        try {
            await device.openUrl(url);
        } catch {
            // Parental controls can remove the browser.
            await showMessage({ title: 'We couldn’t open that page', message: `You can find it at ${url}` });
        }
    }

    return {
        openUrl,
        openTerms: () => openUrl(api.account.termsUrl),
        openPrivacy: () => openUrl(api.account.privacyUrl),
        openStoreSubscriptions: () => openUrl(subscription.manageUrl),
    };
}
