import { spawnSync } from 'node:child_process';

test('refuses weights whose checksum differs', () => {
    const script = `
        import { MODEL_SOURCES, readModelSource } from './scripts/models/modelSources.mjs';
        readModelSource({ ...MODEL_SOURCES.faceDetector, path: MODEL_SOURCES.handLandmarker.path });`;

    const { stderr } = spawnSync(process.execPath, ['--input-type=module', '--eval', script], { encoding: 'utf8' });

    expect(stderr).toContain('Checksum mismatch in @mediapipe/hands/hand_landmark_full.tflite');
});
