import dayjs from 'dayjs';

/** The title of a photo page without lettering. */
export const formatPhotoTitle = (createdAt) => `Photo, ${dayjs(createdAt).format('MMM D')}`;
