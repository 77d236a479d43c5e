import { membershipPlan, planOfProductId, productIdOfPlan, type MembershipPlan } from "@nightlife/contract";
import Constants from "expo-constants";
import * as store from "expo-iap";
import { Platform } from "react-native";
import { CallError } from "../../../services";
import { useSession } from "../../../services/api/session";
import { readStatus, submitPurchase, type Billing, type PurchaseOutcome } from "./Billing";

type StoreBilling = Billing & {
  /** Delivers what was left unfinished and whatever arrives later, until the returned function is called. */
  watch(): () => void;
  manage(plan: MembershipPlan): Promise<void>;
};

const OUTCOME_OF_ERROR: Record<string, PurchaseOutcome> = {
  [store.ErrorCode.UserCancelled]: "cancelled",
  [store.ErrorCode.DeferredPayment]: "pending",
  [store.ErrorCode.Pending]: "pending",
};

const isPaidMembership = ({ productId, purchaseState }: store.Purchase) =>
  purchaseState === "purchased" && planOfProductId(productId) !== undefined;

/** The store keeps offering a transaction until it is finished, so that waits until the server has it. */
async function sendThenFinish(purchase: store.Purchase) {
  const finish = () => store.finishTransaction({ purchase, isConsumable: false });
  try {
    await submitPurchase(
      Platform.OS === "ios"
        ? { store: "apple", reference: purchase.id }
        : { store: "google", reference: purchase.purchaseToken ?? "" },
    );
  } catch (error) {
    if (CallError.from(error).code === "purchase_other_account") await finish();
    throw error;
  }
  await finish();
}

// A purchase reaches both the page that asked for it and the watcher.
const deliveries = new Map<string, Promise<void>>();

function deliver(purchase: store.Purchase) {
  const delivery =
    deliveries.get(purchase.id) ?? sendThenFinish(purchase).finally(() => deliveries.delete(purchase.id));
  deliveries.set(purchase.id, delivery);
  return delivery;
}

async function unfinishedPurchases(): Promise<store.Purchase[]> {
  if (Platform.OS === "ios") return store.getPendingTransactionsIOS();
  const held = await store.getAvailablePurchases();
  return held.filter((purchase) => !("isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid));
}

async function fetchOffers() {
  await store.initConnection();
  const products = await store.fetchProducts({ skus: membershipPlan.options.map(productIdOfPlan), type: "subs" });
  return membershipPlan.options.flatMap((plan) => {
    const product = products?.find(({ id }) => id === productIdOfPlan(plan));
    if (!product) return [];
    // Google sells a base plan by its token. It has one price phase, where a promotion has more.
    const basePlan = product.subscriptionOffers?.find(
      (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
    );
    return [{ plan, price: basePlan?.displayPrice ?? product.displayPrice, offerToken: basePlan?.offerTokenAndroid }];
  });
}

/** The store answers a request through its listeners. */
async function askToBuy(plan: MembershipPlan) {
  const sku = productIdOfPlan(plan);
  const offerToken = (await fetchOffers()).find((offer) => offer.plan === plan)?.offerToken;
  const accountId = useSession.getState().user?.id;
  const request = {
    apple: { sku, appAccountToken: accountId },
    google: {
      skus: [sku],
      obfuscatedAccountId: accountId,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };
  const listeners: { remove(): void }[] = [];
  return new Promise<store.Purchase>((resolve, reject) => {
    listeners.push(
      store.purchaseUpdatedListener((purchase) => planOfProductId(purchase.productId) && resolve(purchase)),
      store.purchaseErrorListener(reject),
    );
    store.requestPurchase({ type: "subs", request }).catch(reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function restore() {
  await store.initConnection();
  await store.restorePurchases();
  await Promise.all((await store.getAvailablePurchases()).filter(isPaidMembership).map(deliver));
  return readStatus();
}

async function purchase(plan: MembershipPlan): Promise<PurchaseOutcome> {
  try {
    const bought = await askToBuy(plan);
    if (!isPaidMembership(bought)) return "pending";
    await deliver(bought);
    return "purchased";
  } catch (error) {
    const { code = "" } = error as { code?: string };
    if (code === store.ErrorCode.AlreadyOwned && (await restore())?.active) return "purchased";
    return OUTCOME_OF_ERROR[code] ?? Promise.reject(error);
  }
}

function watch() {
  // Whatever fails here stays unfinished, and is offered again on the next start or reconnection.
  const deliverQuietly = (arrived: store.Purchase) =>
    void (isPaidMembership(arrived) && deliver(arrived).catch(() => {}));
  const listening = store.initConnection().then(() => store.purchaseUpdatedListener(deliverQuietly));
  listening.then(unfinishedPurchases).then(
    (unfinished) => unfinished.forEach(deliverQuietly),
    () => {},
  );
  return () =>
    void listening.then(
      (listener) => listener.remove(),
      () => {},
    );
}

export const storeBilling: StoreBilling | null = {
  getPlans: async () => (await fetchOffers()).map(({ plan, price }) => ({ plan, price })),
  purchase,
  restore,
  status: readStatus,
  watch,
  manage: (plan) =>
    store.deepLinkToSubscriptions({
      skuAndroid: productIdOfPlan(plan),
      packageNameAndroid: Constants.expoConfig?.android?.package,
    }),
};
