id: 504
scientific_name: Oxytropis campestris
author: (L.) DC.
synonyms: []
common_names:
  de: Alpen-Spitzkiel
  de_ch: Alpen-Spitzkiel
  en: Yellow Oxytropis
levels: [L3]
height_cm: [5, 20]
flowering_months: [7, 8]
red_list:
  ch: LC
  de: null
origin:
  ch: I
  de: null
is_toxic: true
warning:
  de: Gilt als giftig; Arten der Gattung können das Nervengift Swainsonin enthalten.
  en: Regarded as poisonous; members of the genus can contain the nerve poison swainsonine.
key_features:
  - organ: flower
    de: Blassgelbe Köpfe, Schiffchen mit aufgesetztem Spitzchen
    en: Pale yellow heads, keel with an added point
  - organ: habit
    de: Alle Fiederblätter grundständig, Schaft blattlos
    en: All pinnate leaves basal, stalk leafless
morphology:
  de: >-
    Die stängellose Rosettenstaude ist locker seidig behaart und wirkt graugrün. Ihre Blätter
    haben zehn bis fünfzehn Paare spitzer, lanzettlicher Fiedern. Auf blattlosem Schaft sitzt
    eine kopfige Traube gelblich weißer Blüten, deren bespitztes Schiffchen oft einen violetten
    Fleck trägt. Die aufrechten, aufgeblasenen Hülsen sind kurz behaart.
  en: >-
    This stemless rosette perennial is loosely silky and looks grey-green. Its leaves have ten
    to fifteen pairs of pointed, lanceolate leaflets. A leafless stalk bears a head-like raceme
    of yellowish-white flowers whose pointed keel often has a violet blotch. The upright, inflated
    pods are shortly hairy.
facts:
  de: >-
    Mit langer Pfahlwurzel behauptet er sich in Nacktriedrasen auf Graten, die der Wind im Winter
    schneefrei fegt. Der Beiname campestris, auf dem Feld wachsend, führt bei dieser Gebirgspflanze
    in die Irre.
  en: >-
    A long taproot lets it hold on in Elyna turf on ridges swept clear of snow in winter. The
    epithet campestris, of the fields, is misleading for this mountain plant.
traits:
  plant_group: [herb]
  growth_form: [rosette]
  life_span: [perennial]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow, white]
  flower_shape: [pea]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [head, raceme]
  inflorescence_outline: [bunch]
  inflorescence_size: [under_3_cm, 3_to_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20]
  flower_orientation: [upright, sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [seven_to_twelve]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [basal]
  leaf_shape: [lanceolate, elliptic]
  leaf_division: [pinnate]
  foliage_type: [ladder_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [rounded]
  leaf_attachment: [stalked]
  leaf_venation: [midrib_only]
  leaf_hairs: [soft]
  leaf_color: [gray]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [small]
  leaflet_count: [over_20]
  leaf_end: [leaflet]
  stem_section: [round]
  stem_hairs: [appressed, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafless]
  fruit_type: [pod]
  fruit_shape: [egg]
  fruit_appendage: [beak]
  habitat: [alpine_grassland]
  altitude: [subalpine, alpine]
  soil_moisture: [dry]
  soil_reaction: [calcareous, neutral]
  light: [sun]
