import { colors } from '../../styles/theme';
import AppText from '../AppText';
import IllustratedCard from '../IllustratedCard';
import CreateScene from '../tour/CreateScene';

export default function SubjectTip() {
    return (
        <IllustratedCard Scene={CreateScene} tint={colors.selectedTint}>
            <AppText variant="bodyBold" isCentered>
                A clear subject gives the cleanest lines
            </AppText>
            <AppText variant="caption" color={colors.secondaryText} isCentered>
                Get close to one face, pet or toy, in even light and against a plain background.
            </AppText>
        </IllustratedCard>
    );
}
