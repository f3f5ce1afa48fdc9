import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconText from '../IconText';
import StateView from '../StateView';

const DISCLOSURES = [
    {
        icon: 'cellphone',
        text: 'It detects which app is in front, even when Linnet is closed, so it can lock the ones you choose.',
    },
    { icon: 'eye-off-outline', text: 'It never reads your screen or your typing.' },
    { icon: 'shield-check-outline', text: 'The apps you open are never saved, sent or shared.' },
];

/** Google Play requires this disclosure, with explicit consent, before the permission request. */
export default function AppLockDisclosure({ hasPermission, onAccept, onDecline }) {
    return (
        <>
            <StateView
                icon="lock-outline"
                title="Color first, scroll later"
                message="Keep the apps you choose locked each day until you finish a page. Calls and alarms still get through."
                style={styles.introduction}
            />
            <Card style={styles.card}>
                <AppText role="heading" variant="bodyBold">
                    App lock uses Android’s accessibility service
                </AppText>
                {DISCLOSURES.map(({ icon, text }) => (
                    <IconText key={icon} icon={icon} variant="caption">
                        {text}
                    </IconText>
                ))}
            </Card>
            {!hasPermission && (
                <AppText variant="caption" color={colors.secondaryText} isCentered>
                    In Accessibility settings, open <AppText variant="label">Linnet app lock</AppText>, turn it on, then
                    come back here.
                </AppText>
            )}
            <View>
                <Button label={hasPermission ? 'Agree and continue' : 'Agree and open settings'} onPress={onAccept} />
                <Button variant="text" label="No thanks" onPress={onDecline} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    introduction: { flexGrow: 0, padding: 0 },
    card: { gap: spacing.md },
});
