import { Group, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { getPageColors } from '../../graphics/page/pageColors';
import PageCanvas from '../canvas/PageCanvas';
import PagePaper from '../canvas/PagePaper';

/** Draws `lineArt` as vectors under `pageTransform`, so it is sharp at any zoom. */
function LineArtLayer({ lineArt, isInverted, pageTransform }) {
    const { paper, ink } = getPageColors(isInverted);
    const pageRect = { x: 0, y: 0, width: lineArt.width, height: lineArt.height };

    return (
        <PageCanvas pageTransform={pageTransform}>
            <PagePaper pageRect={pageRect} color={paper} />
            <Group clip={pageRect} color={ink}>
                {lineArt.fills.map((path, index) => (
                    <Path key={index} path={path} fillType="evenOdd" />
                ))}
                <Group style="stroke" strokeCap="round" strokeJoin="round">
                    {lineArt.strokes.map(({ path, width }, index) => (
                        <Path key={index} path={path} strokeWidth={width} />
                    ))}
                </Group>
            </Group>
        </PageCanvas>
    );
}

// Each render parses every path again.
export default memo(LineArtLayer);
