// Before the router, which must never see an invite's secret.
import "./lib/platform/launch";
import "expo-router/entry";
