import { FieldValue } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

// A day's results are counted in a tree of histograms over `rankValue`. A node covers `nodeSize` values in buckets of
// `bucketSize`: by score, then by 250 ms of duration, then by millisecond. Its shards spread the writes.
const LEVELS = [
    { nodeSize: 100_000_000, bucketSize: 100_000, shardCount: 10 },
    { nodeSize: 100_000, bucketSize: 250, shardCount: 2 },
    { nodeSize: 250, bucketSize: 1, shardCount: 2 },
];

function sumCountsBelow(snapshots, bucketLimit) {
    return snapshots
        .flatMap((snapshot) => Object.entries(snapshot.get('counts') ?? {}))
        .filter(([bucket]) => Number(bucket) < bucketLimit)
        .reduce((total, [, count]) => total + count, 0);
}

/** Exact ranks from a fixed number of documents. `rankValue` is an integer below 100,000,000; lower is better. */
export function createRankCounters(firestore) {
    /** The nodes that contain `rankValue`, root first. */
    function listNodes({ date, rankValue }) {
        return LEVELS.map(({ nodeSize, bucketSize, shardCount }, level) => ({
            bucket: Math.floor(rankValue / bucketSize),
            shards: Array.from({ length: shardCount }, (_, shardIndex) =>
                firestore.doc(
                    `quizDays/${date}/rankCounters/${level}-${Math.floor(rankValue / nodeSize)}-${shardIndex}`,
                ),
            ),
        }));
    }

    return {
        /** Adds `amount` to the counts of `result`. `writer` is the batch or transaction that writes the result. */
        incrementCounts(writer, result, amount) {
            for (const { bucket, shards } of listNodes(result)) {
                const counts = { [bucket]: FieldValue.increment(amount) };
                writer.set(shards[randomInt(shards.length)], { counts }, { merge: true });
            }
        },

        async countPlayers(result) {
            const nodes = listNodes(result);
            // One request, so that all levels are read at the same time.
            const snapshots = await firestore.getAll(...nodes.flatMap(({ shards }) => shards));
            const getSnapshots = ({ shards }) => snapshots.filter(({ id }) => shards.some((shard) => shard.id === id));
            return {
                betterCount: nodes.reduce((total, node) => total + sumCountsBelow(getSnapshots(node), node.bucket), 0),
                playerCount: sumCountsBelow(getSnapshots(nodes[0]), Infinity),
            };
        },
    };
}
