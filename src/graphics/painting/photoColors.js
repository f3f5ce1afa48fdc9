import { formatColor } from '../../utilities/canvas/shades';
import { getMean, sumValues } from '../../utilities/math/series';
import { decodeImage } from '../page/decodeImage';
import { readRgba, resizeImage } from '../skiaHelpers';

const SAMPLE_RECT = { x: 0, y: 0, width: 48, height: 48 };
const MAX_COLOR_COUNT = 12;
// Samples that deviate from their mean by less than this in every channel are one color.
const MIN_DEVIATION = 6;
const CHANNELS = [0, 1, 2];

/** Returns up to 12 colors that represent the encoded photo `bytes`, from light to dark. */
export function findPhotoColors(skia, bytes) {
    const photo = decodeImage(skia, bytes);
    const sampleImage = resizeImage(skia, photo, SAMPLE_RECT);
    const levels = readRgba(skia, sampleImage, SAMPLE_RECT);
    [photo, sampleImage].forEach((image) => image.dispose());

    const samples = Array.from({ length: levels.length / 4 }, (_, index) => levels.subarray(index * 4, index * 4 + 3));
    const means = clusterSamples(samples).map((cluster) => cluster.mean);
    means.sort((first, second) => sumValues(second) - sumValues(first));
    return [...new Set(means.map(([r, g, b]) => formatColor({ r, g, b })))];
}

/** Repeatedly splits the most varied cluster at its mean. */
function clusterSamples(allSamples) {
    const clusters = [createCluster(allSamples)];
    while (clusters.length < MAX_COLOR_COUNT && clusters[0].priority > 0) {
        const { samples, mean, channel } = clusters.shift();
        const lowerSamples = samples.filter((sample) => sample[channel] <= mean[channel]);
        const upperSamples = samples.filter((sample) => sample[channel] > mean[channel]);
        clusters.push(createCluster(lowerSamples), createCluster(upperSamples));
        clusters.sort((first, second) => second.priority - first.priority);
    }
    return clusters;
}

function createCluster(samples) {
    const mean = CHANNELS.map((channel) => getMean(samples.map((sample) => sample[channel])));
    const variances = CHANNELS.map((channel) =>
        getMean(samples.map((sample) => (sample[channel] - mean[channel]) ** 2)),
    );
    const variance = Math.max(...variances);
    // The square root lets a small, vivid detail compete with a large background.
    const priority = variance < MIN_DEVIATION ** 2 ? 0 : variance * Math.sqrt(samples.length);
    return { samples, mean, channel: variances.indexOf(variance), priority };
}
