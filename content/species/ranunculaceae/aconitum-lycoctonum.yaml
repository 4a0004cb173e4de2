id: 12
scientific_name: Aconitum lycoctonum
author: L.
synonyms: [Aconitum vulparia]
common_names:
  de: Gelber Eisenhut
  de_ch: Gelber Eisenhut
  en: Wolf's-bane
levels: [L2, L3]
height_cm: [50, 150]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Alle Teile sind sehr stark giftig, auch über die Haut; die Blätter ähneln denen des Wald-Storchschnabels.
  en: >-
    All parts are extremely poisonous, even through the skin; the leaves resemble those of Wood
    Crane's-bill.
key_features:
  - organ: flower
    de: Blüten blassgelb, Helm etwa dreimal so hoch wie breit
    en: Flowers pale yellow, hood about three times as tall as wide
  - organ: leaf
    de: Blätter handförmig geteilt mit breit rautenförmigen Abschnitten
    en: Leaves palmately divided into broad, diamond-shaped segments
morphology:
  de: >-
    Hohe, oben kurz behaarte Staude mit locker verzweigtem Blütenstand. Die Blätter sind handförmig
    in fünf bis sieben breite, grob eingeschnittene Abschnitte geteilt. Das oberste der fünf blassgelben
    Perigonblätter bildet einen schmal walzlichen Helm, der zwei eingerollte Nektarblätter verbirgt.
    Aus jeder Blüte gehen meist drei Balgfrüchte hervor.
  en: >-
    A tall perennial, shortly hairy above, with a loosely branched inflorescence. The leaves are
    palmately divided into five to seven broad, coarsely cut segments. The uppermost of five pale
    yellow tepals forms a narrow cylindrical hood hiding two coiled nectaries. Each flower usually
    yields three follicles.
facts:
  de: >-
    Der Artname bedeutet «Wolfstöter» und erinnert an vergiftete Köder. In Schlucht- und Auenwäldern
    erreichen nur langrüsselige Hummeln den Nektar; kurzrüsselige beißen den Helm von außen auf.
  en: >-
    The epithet means 'wolf-killer' and recalls poisoned bait. In ravine and riverside woods only
    long-tongued bumblebees can reach the nectar; short-tongued ones bite through the hood from
    outside.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [irregular]
  flower_shade: [pale]
  petal_count: [five]
  flower_size: [10_to_20_mm, 20_to_40_mm]
  inflorescence: [raceme, panicle]
  inflorescence_outline: [candle]
  inflorescence_size: [over_10_cm]
  flower_symmetry: [bilateral]
  flower_count: [6_to_20, over_20]
  flower_orientation: [sideways]
  petal_fusion: [free]
  flower_markings: [plain]
  spur: [none]
  calyx: [absent]
  stamen_count: [many]
  style_count: [three]
  ovary_position: [superior]
  flower_sex: [bisexual]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [round]
  leaf_division: [palmately_divided]
  foliage_type: [hand_like]
  leaf_margin: [toothed]
  leaf_length: [5_to_15_cm, over_15_cm]
  leaf_tip: [pointed]
  leaf_base: [heart]
  leaf_attachment: [stalked]
  leaf_venation: [palmate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [appressed]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [follicle]
  fruit_shape: [elongated]
  fruit_appendage: [beak]
  habitat: [forest, tall_herbs]
  altitude: [montane, subalpine]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral, calcareous]
  light: [half_shade, shade]
