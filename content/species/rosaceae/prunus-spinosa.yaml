id: 585
scientific_name: Prunus spinosa
author: L.
synonyms: []
common_names:
  de: Schlehe
  de_ch: Schwarzdorn
  en: Blackthorn
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [100, 300]
flowering_months: [3, 5]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die Samen im Steinkern sind schwach giftig (Blausäureglykoside). Der giftige Purgier-Kreuzdorn
    trägt ähnliche, aber unbereifte, mehrkernige Früchte.
  en: >-
    The seeds within the stone are mildly poisonous (cyanogenic glycosides). Poisonous Buckthorn
    has similar fruits, but without a bloom and with several stones.
key_features:
  - organ: flower
    de: Weiße Blüten vor dem Laub an dunklen Dornzweigen
    en: White flowers before the leaves on dark, thorny twigs
  - organ: fruit
    de: Kugelige, blau bereifte Steinfrüchte
    en: Globular drupes with a blue bloom
morphology:
  de: >-
    Der sparrige Strauch hat eine schwarzbraune Rinde und fast rechtwinklig abstehende, in Dornen
    endende Kurztriebe. Die kurz gestielten weißen Blüten stehen einzeln, aber so dicht, dass
    sie die noch kahlen Zweige einhüllen. Seine kleinen, verkehrt eiförmigen Blätter sind fein
    gesägt. Die blauschwarzen Früchte haften bis in den Winter.
  en: >-
    This rigidly branched shrub has blackish bark and short shoots that stand almost at right
    angles and end in thorns. The short-stalked white flowers are borne singly, yet so densely
    that they cloak the bare twigs. Its small, obovate leaves are finely serrate. The blue-black
    fruits hang on into winter.
facts:
  de: >-
    Mit Wurzelsprossen dringt der Strauch von der Hecke aus in ungenutzte Magerrasen vor. Der
    Neuntöter spießt Beute auf seine Dornen, und Segelfalter sowie Nierenfleck-Zipfelfalter legen
    an ihm ihre Eier ab.
  en: >-
    Root suckers carry the shrub out from hedges into neglected grassland. The Red-backed Shrike
    impales prey on its thorns, and Scarce Swallowtail and Brown Hairstreak lay their eggs on
    it.
traits:
  plant_group: [woody]
  growth_form: [shrub]
  scent: [none]
  milky_sap: [none]
  armature: [thorns]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [five]
  flower_size: [10_to_20_mm]
  inflorescence: [solitary, axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [one, 2_to_5]
  flower_orientation: [sideways, upright]
  petal_fusion: [free]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [free]
  stamen_count: [many]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [bisexual]
  flowering_stage: [before_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [obovate, elliptic]
  leaf_division: [simple]
  foliage_type: [oval]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  stipules: [small]
  leaf_persistence: [deciduous]
  stem_hairs: [spreading]
  bark: [smooth]
  bud_color: [brown]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [blue, black]
  habitat: [forest_edge]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [neutral, calcareous]
  light: [sun, half_shade]
