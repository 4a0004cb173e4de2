id: 373
scientific_name: Ilex aquifolium
author: L.
synonyms: []
common_names:
  de: Europäische Stechpalme
  de_ch: Stechpalme
  en: Holly
levels: [L2, L3, SILVER]
height_cm: [100, 1000]
flowering_months: [5, 6]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: true
warning:
  de: >-
    Die roten Früchte und die Blätter sind giftig; bei Kindern können schon wenige Früchte Brechdurchfall
    auslösen.
  en: >-
    The red fruits and the leaves are poisonous; in children just a few fruits can cause vomiting
    and diarrhoea.
key_features:
  - organ: leaf
    de: Blätter immergrün, glänzend, wellig und stachelig gezähnt
    en: Leaves evergreen, glossy, wavy and spiny-toothed
  - organ: fruit
    de: Korallenrote Steinfrüchte in den Blattachseln
    en: Coral-red drupes in the leaf axils
morphology:
  de: >-
    Der Strauch oder kleine Baum hat lange grün bleibende Zweige und glatte, graue Rinde. Die
    wechselständigen, starr ledrigen Blätter glänzen dunkelgrün und tragen am gewellten Rand Stachelzähne;
    hoch in der Krone sind sie oft ganzrandig. Die kleinen, weißen, vierzähligen Blüten stehen
    büschelig in den Achseln. Nur weibliche Pflanzen bilden die roten Früchte.
  en: >-
    This shrub or small tree has twigs that long stay green and smooth grey bark. The alternate,
    stiffly leathery leaves are glossy dark green with spiny teeth on a wavy margin; high in the
    crown they are often entire. Small, white, four-parted flowers cluster in the axils. Only
    female plants produce the red fruits.
facts:
  de: >-
    Die atlantische Art braucht milde Winter und wächst im Schutz von Buchenwäldern. Nach Verbiss
    bildet sie besonders stachelige Blätter. Am Palmsonntag ersetzten ihre Zweige die Palmwedel,
    daher der Name.
  en: >-
    This Atlantic species needs mild winters and grows in the shelter of beech woods. After browsing
    it produces particularly spiny leaves. Its branches stood in for palm fronds on Palm Sunday,
    hence the German name Stechpalme.
traits:
  plant_group: [woody]
  growth_form: [shrub, tree]
  scent: [none]
  milky_sap: [none]
  armature: [spiny_leaves]
  flower_color: [white]
  flower_shape: [star]
  petal_count: [four]
  flower_size: [5_to_10_mm]
  inflorescence: [axillary]
  inflorescence_outline: [along_stem]
  flower_symmetry: [radial]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [sideways]
  petal_fusion: [fused]
  petal_tip: [rounded]
  flower_markings: [plain]
  spur: [none]
  calyx: [fused]
  stamen_count: [four]
  style_count: [one]
  ovary_position: [superior]
  flower_sex: [dioecious]
  flowering_stage: [after_leaves]
  leaf_arrangement: [alternate]
  leaf_shape: [elliptic, ovate]
  leaf_division: [simple]
  foliage_type: [thistle_like, oval]
  leaf_margin: [spiny, wavy]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering, rounded]
  leaf_attachment: [stalked]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless]
  leaf_color: [dark_glossy]
  leaf_underside: [green]
  leaf_texture: [leathery]
  stipules: [none]
  leaf_persistence: [evergreen]
  stem_hairs: [hairless]
  bark: [smooth]
  bud_color: [green]
  fruit_type: [drupe]
  fruit_shape: [round]
  fruit_appendage: [none]
  fruit_color: [red]
  habitat: [forest]
  altitude: [colline, montane]
  soil_moisture: [fresh]
  soil_reaction: [acidic, neutral]
  light: [shade, half_shade]
