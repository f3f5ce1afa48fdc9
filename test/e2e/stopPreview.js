module.exports = async function stopPreview() {
    globalThis.previewProcess.kill();
};
