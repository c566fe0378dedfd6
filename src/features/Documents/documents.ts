export type DocumentName = 'safety' | 'terms' | 'privacy' | 'credits'

const SAFETY_NOTICE = `
Covewatch is built from reports by boaters. It helps you prepare. It is **not a navigation chart**, and it doesn’t replace your own judgment.

## The map is still growing
No pin does not mean no hazard. A report can be wrong, out of date or in the wrong spot. Debris drifts, and a falling lake brings new hazards to the surface.

## Keep a proper lookout
Take care, watch the water rather than your phone, and slow down where you don’t know the lake. Your GPS position can be off by more than the width of a channel.

## Follow local rules
Speed limits, no-wake zones, closed areas and fishing regulations apply whether or not Covewatch shows them.

## Check official sources
Before you head out, check official boating, fishing, weather and water-level sources.

## In an emergency
Call 911, or hail VHF channel 16. Nobody monitors Covewatch for calls for help.
`

const TERMS = `
By using Covewatch you agree to these terms and to the safety notice.

## You are the captain
Covewatch is provided as is. We can’t promise that it is complete, correct or always available. You are responsible for your boat and everyone aboard.

## What you post
Report only what you have seen, and post only photos that are yours to share. You keep your rights to what you post, and you allow us to store it and show it to other boaters.

Don’t post false reports, advertising, other people’s personal details or anything unlawful or abusive.

## Moderation
A report that three boaters flag is hidden until a moderator has reviewed it. Moderators may hide anything that breaks these terms.

## Covewatch Pro
Pro renews every month or every year, at the price shown at checkout, until you cancel under Manage subscription. After you cancel, you keep Pro until the end of the period that you paid for.

## Leaving
You can delete your account in Profile at any time. Your hazard reports stay on the map without your name, because other boaters rely on them.
`

const PRIVACY_POLICY = `
Covewatch collects what it needs to run the map. It has no advertising and doesn’t sell your data.

## Your account
We keep your email address to send sign-in codes, and the display name that you choose. Your email is never shown to other boaters.

## Your location
Your GPS position is used on your phone while the app is open. To load nearby lakes, the app sends only your general area. While the radar or the depth chart is on, it asks our server for images of the area that you view.

An exact position is sent only when you put it in a report or a catch, or tap the water for its depth.

## Hazard alerts
Alerts are off until you turn them on. While they’re on and the app is open on a lake or its shore, it sends us your position, rounded to about 100\u00A0m. We keep only the latest one, show it to nobody, and erase it after 7 days or when you turn alerts off.

We also keep your phone’s notification token until you sign out. Alerts reach you through Apple’s or Google’s notification service, and name the lake but no position.

## What others see
Hazard reports are public, with their position, time, note, photo and your display name. We remove the location and camera details from every photo.

Other boaters see how many votes a report has, but not who voted. Fuel prices are public with their marina and time, and moderators also see your display name.

## Your catches and fish IDs
Your catches, with their photos, positions and notes, are kept in your account and shown only to you. Moderators can’t see them.

A photo that you send to Fish ID is checked by an AI model that we run, without your name or position, and is kept with its result for you alone. Signing out removes your uploaded catches from the phone.

## Other services
Google Maps draws the base map, so Google receives the area that you view. Forecasts, radar and lake levels come through our server, so Open-Meteo, RainViewer and the USGS receive nothing about you.

Crash reports go to Sentry, without your location, email or photos. Payments are made on our payment provider’s pages, and we never see your card.

## Deleting your data
Deleting your account in Profile removes your email, name, catches, fish IDs, their photos, your day plans and your alert position. Your hazard reports, votes and fuel prices stay, with no link to you.
`

const CREDITS = `
Covewatch is built on the work of these people and services.

## Hazards
Reported and kept up to date by Covewatch boaters. An imported hazard names its source on its own page.

## Weather

[Weather data by Open-Meteo.com](https://open-meteo.com/), under the [CC\u00A0BY\u00A04.0](https://creativecommons.org/licenses/by/4.0/) license. Covewatch converts the units, and works out the daily summaries, twilight times and cautions. A caution is not an official warning.

## Radar

[Weather data by RainViewer](https://www.rainviewer.com/), enlarged by Covewatch at close zoom. Radar doesn’t reach every area, so a clear map doesn’t always mean dry weather.

## Lake levels

Gauge readings courtesy of the [U.S. Geological Survey](https://waterdata.usgs.gov/). Recent readings are provisional and subject to revision. A manual reading names who took it.

## Fuel prices

Reported by Covewatch boaters, not by the marinas.

## Maps and design
Base map and satellite imagery by Google. Icons by Lucide (ISC License). Barlow typeface by Jeremy Tribby (SIL Open Font License).
`

export const DOCUMENTS: { markdown: string; name: DocumentName; title: string }[] = [
  { markdown: SAFETY_NOTICE, name: 'safety', title: 'Safety notice' },
  { markdown: TERMS, name: 'terms', title: 'Terms of use' },
  { markdown: PRIVACY_POLICY, name: 'privacy', title: 'Privacy' },
  { markdown: CREDITS, name: 'credits', title: 'Data credits' }
]
