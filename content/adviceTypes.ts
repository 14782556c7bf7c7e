import type { FirstAidTopic } from "@/domain/advice/links";
import type { SearchDocument } from "@/domain/advice/search";
import type { BoxType, CardColor, HumidifierType } from "@/domain/records";

export type DrawingName =
  | BoxType
  | HumidifierType
  | "baggedCigars"
  | "beetle"
  | "bin"
  | "cloth"
  | "crackedCigar"
  | "dial"
  | "dish"
  | "lowDial"
  | "fridge"
  | "frozenBag"
  | "highDial"
  | "humidifierAndPack"
  | "hygrometers"
  | "magnifier"
  | "mouldyCigar"
  | "paperStrip"
  | "risingHumidity"
  | "saltTest"
  | "soaking"
  | "suitcase"
  | "thermometer"
  | "vacuum"
  | "waterBottle";

/** The content of a picture card. */
export interface Cover {
  title: string;
  drawing: DrawingName;
  color: CardColor;
}

export interface AdviceEntry extends Cover, SearchDocument {
  kind: "qa" | "article";
}

export interface IllustratedItem {
  drawing: DrawingName;
  title: string;
  body: string;
  /** In the format of `parseAdviceLink`. */
  href?: string;
}

export interface FirstAidGuide extends Cover, Pick<SearchDocument, "keywords"> {
  id: FirstAidTopic;
  diagnosis: string;
  today: IllustratedItem[];
  afterwards: IllustratedItem[];
}
