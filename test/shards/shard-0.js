import { runShard } from "../support/run-shard.js";

await runShard({ shardIndex: 0, shardCount: 3 });
