const APACHE = { name: 'Apache License 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' };
const OPEN_FONT = { name: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org' };
const createMitLicense = (url) => ({ name: 'MIT License', url });

export const CREDIT_SECTIONS = [
    {
        title: 'Finding people and pets',
        credits: [
            { name: 'U²-Net', author: 'Xuebin Qin and others', license: APACHE },
            { name: 'MobileSAM', author: 'Chaoning Zhang and others', license: APACHE },
            { name: 'Segment Anything', author: 'Meta', license: APACHE },
            { name: 'DeepLabV3 animal model', author: 'Google', license: APACHE },
            { name: 'MediaPipe face, hand, pose and person models', author: 'Google', license: APACHE },
            { name: 'HSE face model', author: 'Andrey Savchenko', license: APACHE },
            { name: 'NanoDet', author: 'RangiLyu', license: APACHE },
            { name: 'MobileNet and MobileNetV2', author: 'Google', license: APACHE },
            {
                name: 'MobileNetV2 weights',
                author: '© Infinite Red, Inc.',
                license: createMitLicense('https://github.com/infinitered/nsfwjs/blob/master/LICENSE'),
            },
            {
                name: 'ONNX Runtime',
                author: '© Microsoft Corporation',
                license: createMitLicense('https://github.com/microsoft/onnxruntime/blob/main/LICENSE'),
            },
        ],
    },
    {
        title: 'Photo',
        credits: [
            {
                name: 'Chelsea the cat',
                author: 'Stefan van der Walt',
                license: { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
            },
        ],
    },
    {
        title: 'Fonts',
        credits: [
            { name: 'DM Sans', author: '© 2014 The DM Sans Project Authors', license: OPEN_FONT },
            { name: 'Nunito', author: '© 2014 The Nunito Project Authors', license: OPEN_FONT },
        ],
    },
];
