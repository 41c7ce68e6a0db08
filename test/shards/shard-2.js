import { runShard } from "../support/run-shard.js";

await runShard({ shardIndex: 2, shardCount: 3 });
