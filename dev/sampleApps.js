function createSampleApp(packageName, label, color, glyphPath) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48" width="96" height="96">
        <rect width="48" height="48" rx="14" fill="${color}"/>
        <path d="${glyphPath}" fill="none" stroke="white" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`;
    return { packageName, label, iconUri: `data:image/svg+xml;base64,${btoa(svg)}` };
}

export const SAMPLE_APPS = [
    createSampleApp('com.example.blocks', 'Block Party', '#7C4DFF', 'M13 24h22v11H13zM24 35V13h11v11'),
    createSampleApp('com.example.cafe', 'Café Finder', '#8D5A3B', 'M13 17h17v10a7 7 0 0 1-17 0zM30 19c8 0 8 8 0 8'),
    createSampleApp('com.example.chatter', 'Chatter', '#1FA855', 'M13 15h22v15H23l-6 5v-5h-4z'),
    createSampleApp('com.example.clips', 'Clips', '#E53935', 'M19 14l15 10-15 10z'),
    createSampleApp('com.example.headlines', 'Headlines', '#37474F', 'M14 16h20M14 24h20M14 32h12'),
    createSampleApp('com.example.mail', 'Mail', '#1E78E5', 'M12 16h24v17H12zM12 17l12 9 12-9'),
    createSampleApp(
        'com.example.market',
        'Market: Deals, Coupons and Daily Offers',
        '#F57C00',
        'M14 20h20v15H14zM19 20c0-10 10-10 10 0',
    ),
    createSampleApp('com.example.moments', 'Moments', '#D8308F', 'M24 35C4 22 18 8 24 19c6-11 20 3 0 16z'),
    createSampleApp('com.example.stocks', 'Stocks', '#00897B', 'M12 32l8-9 6 5 10-12M29 16h7v7'),
    createSampleApp('com.example.tunes', 'Tunes', '#3949AB', 'M14 21v6M21 14v20M28 18v12M35 22v4'),
];
