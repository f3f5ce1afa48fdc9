/** Opens the browser's print dialog on the PDF. */
export function createBrowserPrinter() {
    const frame = Object.assign(document.createElement('iframe'), { title: 'Print job', hidden: true });

    return {
        async print(_fileName, bytes) {
            URL.revokeObjectURL(frame.src);
            frame.onload = () => frame.contentWindow.print();
            frame.src = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
            document.body.append(frame);
        },
    };
}
