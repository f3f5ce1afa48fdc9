import { PALETTES } from '../../utilities/canvas/palettes';
import EmptySlot from './EmptySlot';
import PaletteSection from './PaletteSection';
import ShadeStrip from './ShadeStrip';
import { COLUMN_COUNT } from './SwatchGrid';

export default function PaletteList({ tools, photoColors, onSelect }) {
    const sectionProps = { selectedColor: tools.color, onSelect };
    const recentColors = tools.recentColors.slice(0, COLUMN_COUNT);

    return (
        <>
            <ShadeStrip color={tools.color} onSelect={onSelect} />
            {/* Always one full row, so that choosing a color does not move the palettes below it. */}
            <PaletteSection palette={{ name: 'Recent', colors: recentColors }} {...sectionProps}>
                {Array.from({ length: COLUMN_COUNT - recentColors.length }, (_, index) => (
                    <EmptySlot key={index} />
                ))}
            </PaletteSection>
            {photoColors.length > 0 && (
                <PaletteSection palette={{ name: 'Colors from the photo', colors: photoColors }} {...sectionProps} />
            )}
            {Object.entries(PALETTES).map(([name, namesByColor]) => (
                <PaletteSection key={name} palette={{ name, colors: Object.keys(namesByColor) }} {...sectionProps} />
            ))}
        </>
    );
}
