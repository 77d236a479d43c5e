import "./src/services/randomValues";
import { registerRootComponent } from "expo";
import { NightlifeApp } from "./src/NightlifeApp";

registerRootComponent(NightlifeApp);
