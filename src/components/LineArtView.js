import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getPageColors } from '../graphics/page/pageColors';

/** A static picture of a page. `style` sets its size. */
export default function LineArtView({ lineArt, isInverted, colorImageUri, label, style }) {
    const { paper, ink } = getPageColors(isInverted);
    return (
        <View accessible role="img" aria-label={label} style={[{ backgroundColor: paper }, style]}>
            {colorImageUri && <Image source={colorImageUri} cachePolicy="none" style={StyleSheet.absoluteFill} />}
            <Svg
                width="100%"
                height="100%"
                viewBox={`0 0 ${lineArt.width} ${lineArt.height}`}
                style={StyleSheet.absoluteFill}
            >
                {lineArt.fills.map((path, index) => (
                    <Path key={index} d={path} fill={ink} fillRule="evenodd" />
                ))}
                <G fill="none" stroke={ink} strokeLinecap="round" strokeLinejoin="round">
                    {lineArt.strokes.map(({ path, width }, index) => (
                        <Path key={index} d={path} strokeWidth={width} />
                    ))}
                </G>
            </Svg>
        </View>
    );
}
