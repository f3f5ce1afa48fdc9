import SettingsSection from '../components/account/SettingsSection';
import AppText from '../components/AppText';
import ListRow from '../components/ListRow';
import Screen from '../components/Screen';
import { useExternalLinks } from '../hooks/account/useExternalLinks';
import { colors } from '../styles/theme';
import { CREDIT_SECTIONS } from '../utilities/account/credits';

export default function CreditsScreen({ navigation }) {
    const { openUrl } = useExternalLinks();

    return (
        <Screen title="Credits" isScrollable onBack={() => navigation.goBack()}>
            <AppText color={colors.secondaryText}>
                Thanks to this open work, your pages are drawn right on your device. Tap one to read its license.
            </AppText>
            {CREDIT_SECTIONS.map(({ title, credits }) => (
                <SettingsSection key={title} title={title}>
                    {credits.map(({ name, author, license }, index) => (
                        <ListRow
                            key={name}
                            hasDivider={index > 0}
                            title={name}
                            subtitle={`${author}\n${license.name}`}
                            onPress={() => openUrl(license.url)}
                        />
                    ))}
                </SettingsSection>
            ))}
        </Screen>
    );
}
