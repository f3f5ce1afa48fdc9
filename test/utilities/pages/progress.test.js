import { findLatestDraft } from '../../../src/utilities/pages/progress';

test('findLatestDraft returns the draft that was edited last', () => {
    const pages = [
        { id: 'finished', status: 'finished', updatedAt: '2027-03-10T12:00:00.000Z' },
        { id: 'older-draft', status: 'draft', updatedAt: '2027-03-08T12:00:00.000Z' },
        { id: 'newer-draft', status: 'draft', updatedAt: '2027-03-09T12:00:00.000Z' },
    ];

    expect(findLatestDraft(pages).id).toBe('newer-draft');
});

test('findLatestDraft returns undefined when every page is finished', () => {
    expect(findLatestDraft([{ id: 'finished', status: 'finished' }])).toBeUndefined();
});
