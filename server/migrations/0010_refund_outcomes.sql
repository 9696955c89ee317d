-- Every refund was logged as made when it was asked for. Only a payment's latest can have worked.
UPDATE "staff_actions" AS "action"
SET "kind" = CASE
  WHEN "action"."position" < (SELECT max("position") FROM "staff_actions" WHERE "item_id" = "action"."item_id") THEN 'payment_refund_refused'
  WHEN "payments"."status" = 'refunded' THEN 'payment_refunded'
  WHEN "payments"."waiting_since" IS NOT NULL THEN 'payment_refund_started'
  ELSE 'payment_refund_refused'
END
FROM "payments"
WHERE "action"."kind" = 'payment_refunded' AND "payments"."id" = "action"."item_id";
