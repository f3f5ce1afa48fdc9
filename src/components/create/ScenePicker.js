import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SCENES } from '../../graphics/composition/sceneCatalog';
import { getBounds } from '../../graphics/drawing/curves';
import { formatContours } from '../../graphics/drawing/formatLineArt';
import { colors, sizes, spacing } from '../../styles/theme';
import { useWindowLayout } from '../../styles/useWindowLayout';
import { applySceneChoice } from '../../utilities/create/recipe';
import Icon from '../Icon';
import OptionRow from '../OptionRow';
import SegmentedControl from '../SegmentedControl';
import PhotoView from './PhotoView';
import PictureOption from './PictureOption';
import PictureOptionList from './PictureOptionList';

const PICTURE_SIZE = { width: 84, height: 119 };
const SMALL_PICTURE_SIZE = { width: 66, height: 93 };
const ORIENTATION_OPTIONS = [
    { value: 'portrait', label: 'Portrait' },
    { value: 'landscape', label: 'Landscape' },
];

function SilhouettePicture({ silhouette, size }) {
    const { left, top, right, bottom } = getBounds(silhouette.flat());
    return (
        <Svg
            width={size.width - spacing.lg}
            height={size.height - spacing.lg}
            viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
        >
            <Path d={formatContours(silhouette)} fill={colors.control} fillRule="evenodd" />
        </Svg>
    );
}

function getCoveringSize({ width, height }, bounds) {
    const scale = Math.max(bounds.width / width, bounds.height / height);
    return { width: width * scale, height: height * scale };
}

/** Chooses what surrounds the subject of a drafted `page`: nothing, the photo's own background or a scene. */
export default function ScenePicker({ recipe, page, image, onUpdateRecipe }) {
    const { isShort, isLandscape } = useWindowLayout();
    const isCompact = isShort && !isLandscape;
    const size = isCompact ? SMALL_PICTURE_SIZE : PICTURE_SIZE;
    const { lineArt, mask } = page;
    const hasSubject = mask.silhouette.length > 0;
    const hasBackground =
        recipe.background === 'auto' || !hasSubject ? page.hasBackground : recipe.background === 'photo';
    const selectedChoice = recipe.sceneId ?? (hasBackground ? 'photo' : 'none');
    const sceneIndex = SCENES.findIndex(({ id }) => id === recipe.sceneId);
    const getOptionProps = (choice) => ({
        size,
        isSelected: choice === selectedChoice,
        onPress: () => onUpdateRecipe((current) => applySceneChoice(current, choice)),
    });

    return (
        <View style={!isCompact && styles.fullHeightPicker}>
            <PictureOptionList label="Scene" initialOffsetX={(sceneIndex + 1) * (size.width + spacing.md)}>
                <PictureOption label="None" isDisabled={!hasSubject} {...getOptionProps('none')}>
                    {hasSubject ? (
                        <SilhouettePicture silhouette={mask.silhouette} size={size} />
                    ) : (
                        <Icon name="account-off-outline" size={32} />
                    )}
                </PictureOption>
                <PictureOption label="Whole photo" {...getOptionProps('photo')}>
                    <PhotoView image={image} framing={recipe.framing} size={getCoveringSize(mask.size, size)} />
                </PictureOption>
                {SCENES.map((scene) => (
                    <PictureOption key={scene.id} label={scene.title} {...getOptionProps(scene.id)}>
                        <Image source={scene.image} style={size} />
                    </PictureOption>
                ))}
            </PictureOptionList>
            <OptionRow label="Page" variant="caption">
                <SegmentedControl
                    label="Page orientation"
                    options={ORIENTATION_OPTIONS}
                    value={recipe.orientation ?? (lineArt.width > lineArt.height ? 'landscape' : 'portrait')}
                    onChange={(orientation) => onUpdateRecipe(() => ({ orientation }))}
                />
            </OptionRow>
        </View>
    );
}

const styles = StyleSheet.create({
    // As tall as the five rows of the Style panel, so the page keeps its size.
    fullHeightPicker: { minHeight: 5 * sizes.touchTarget, justifyContent: 'space-evenly' },
});
