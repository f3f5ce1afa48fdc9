import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles/theme';

const PAPER_ASPECT_RATIO = 840 / 1188;

/** Shows its children on a sheet of `paperHeight`, which lies on cut paper in the two colors of `tints`. */
export default function PaperStage({ paperHeight, tints, style, children }) {
    return (
        <View style={[styles.stage, { backgroundColor: tints[0] }, style]}>
            <View style={[styles.cutPaper, { backgroundColor: tints[1] }]} />
            <View style={[styles.paper, { width: paperHeight * PAPER_ASPECT_RATIO, height: paperHeight }]}>
                {children}
            </View>
        </View>
    );
}

export const DAILY_TINTS = [colors.accentTint, colors.accent];
export const DRAFT_TINTS = [colors.rewardTint, colors.reward];

const styles = StyleSheet.create({
    stage: { alignItems: 'center', justifyContent: 'center', padding: spacing.md, overflow: 'hidden' },
    cutPaper: {
        position: 'absolute',
        top: '62%',
        left: '-25%',
        width: '150%',
        height: '150%',
        transform: [{ rotate: '-10deg' }],
    },
    paper: { overflow: 'hidden', borderRadius: radii.paper, backgroundColor: colors.surface, ...shadows.paper },
});
