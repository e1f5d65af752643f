import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod";

import { parseStored, writeMakingRoom } from "@/storage/device-store";
import { unsentTextKey } from "@/storage/device-store-keys";
import { randomId } from "@/utils/random-id";

import { Autosaved, liveTexts } from "./autosaved";

const unsentTextSchema = z.object({ format: z.literal(1), text: z.string(), sendingKey: z.string().nullable() });

/** One unsent text, such as a comment, with the idempotency key of its sending. */
export class UnsentText extends Autosaved {
  ready = false;
  text = "";

  private sendingKey: string | null = null;
  private touched = false;

  /** Two boxes on one slot share their text, so that neither overwrites the other. */
  static of(ownerId: string, slot: string): UnsentText {
    const key = unsentTextKey(ownerId, slot);
    const shared = liveTexts().find((text): text is UnsentText => text instanceof UnsentText && text.key === key);
    return shared ?? new UnsentText(ownerId, key);
  }

  private constructor(
    ownerId: string,
    private readonly key: string,
  ) {
    super(ownerId);
  }

  load(): Promise<void> {
    return this.enqueue(async () => {
      if (this.ready) return;
      const stored = unsentTextSchema.safeParse(
        parseStored(await AsyncStorage.getItem(this.key).catch(() => null)),
      ).data;
      if (stored && !this.touched) {
        this.text = stored.text;
        this.sendingKey = stored.sendingKey;
      }
      this.ready = true;
      this.notify();
    });
  }

  readonly setText = (text: string): void => {
    this.text = text;
    this.touched = true;
    this.noteChange();
  };

  readonly beginSending = async (): Promise<string> => {
    await this.load();
    return this.storeKey(this.sendingKey ?? randomId());
  };

  readonly renewKey = (): Promise<string> => this.storeKey(randomId());

  readonly clear = async (): Promise<void> => {
    this.sendingKey = null;
    this.setText("");
    await this.save();
  };

  protected async write(): Promise<boolean> {
    const { text, sendingKey } = this;
    const worthKeeping = text.trim() !== "";
    if (worthKeeping) await writeMakingRoom(this.key, JSON.stringify({ format: 1, text, sendingKey }));
    else await AsyncStorage.removeItem(this.key);
    return worthKeeping;
  }

  /** A store that fails does not stop the sending: the key then lasts as long as the app runs. */
  private async storeKey(sendingKey: string): Promise<string> {
    this.sendingKey = sendingKey;
    this.noteChange();
    await this.save();
    return sendingKey;
  }
}
