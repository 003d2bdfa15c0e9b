import { Button } from "../../components/Button";
import { Banner } from "../../components/layout";
import { newBuild } from "../../platform/newBuild";
import { useMessengerView } from "../../state/account";
import { useHasNewBuild } from "../../state/newBuild";
import { useTask } from "../../state/useTask";
import { needsUpdate, REMEDIES } from "../../versionWording";

/** Who has to update before anything passes between this app and `server`. */
export function MismatchNotice({
  server,
  waiting = "Messages wait",
}: {
  server: string;
  waiting?: string;
}) {
  const mismatch = useMessengerView((view) => view.mismatches[server]);
  const hasNewBuild = useHasNewBuild();
  if (!mismatch) return null;
  const remedy =
    mismatch === "app-outdated" && hasNewBuild
      ? "Reload to get the new version."
      : REMEDIES[mismatch];
  return (
    <Banner
      isWarning
      icon="arrow-up-circle-outline"
      text={`${needsUpdate(server, mismatch)}.`}
      detail={`${remedy} ${waiting} until then.`}
    />
  );
}

export function NewBuildNotice() {
  const task = useTask();
  if (!useHasNewBuild()) return null;
  return (
    <Banner
      icon="refresh-outline"
      text="A new version of Alcove is ready. Reloading keeps what you've typed."
    >
      <Button
        kind="quiet"
        label="Reload"
        isBusy={task.isBusy}
        onPress={() => task.run(newBuild.load)}
      />
    </Banner>
  );
}
