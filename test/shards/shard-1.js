import { runShard } from "../support/run-shard.js";

await runShard({ shardIndex: 1, shardCount: 3 });
