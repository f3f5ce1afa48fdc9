/** The data was read but its content is unusable, so reading it again will not help. */
export class DamagedDataError extends Error {
    name = 'DamagedDataError';
}
