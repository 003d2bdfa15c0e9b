export { steps as m2027_01_06_07_20_00_rooms_and_backups } from "./2027_01_06_07_20_00_rooms_and_backups";
export { steps as m2027_01_06_08_30_00_blobs_and_usage } from "./2027_01_06_08_30_00_blobs_and_usage";
export { steps as m2027_01_06_10_30_00_short_id_index } from "./2027_01_06_10_30_00_short_id_index";
export { steps as m2027_01_10_15_10_00_backups_apart } from "./2027_01_10_15_10_00_backups_apart";
export { steps as m2027_01_10_15_11_00_clock } from "./2027_01_10_15_11_00_clock";
export { steps as m2027_01_10_16_00_00_protocol_2 } from "./2027_01_10_16_00_00_protocol_2";
