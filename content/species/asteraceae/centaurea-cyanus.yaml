id: 171
scientific_name: Centaurea cyanus
author: L.
synonyms: [Cyanus segetum]
common_names:
  de: Kornblume
  de_ch: Kornblume
  en: Cornflower
levels: [L2, L3, SILVER]
height_cm: [20, 80]
flowering_months: [6, 10]
red_list:
  ch: NT
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Leuchtend blaue, trichterförmig vergrößerte Randblüten
    en: Bright blue, enlarged, funnel-shaped outer florets
  - organ: leaf
    de: Obere Blätter linealisch, graufilzig, nicht herablaufend
    en: Upper leaves linear, grey-cottony, not decurrent
morphology:
  de: >-
    Die schlanke, verzweigte Einjährige ist locker spinnwebig behaart. Ihre Stängelblätter sind
    linealisch und kaum 5 mm breit, nur die untersten haben einzelne Seitenzipfel. Jeder Ast endet
    in einem etwa 3 cm breiten Kopf mit violetter Mitte und blauen, trichterigen Randblüten. Die
    Hüllblätter sind kurz bräunlich oder silbrig gefranst.
  en: >-
    This slender, branched annual is loosely cobwebby. Its stem leaves are linear and barely 5
    mm wide, only the lowest having a few side lobes. Each branch ends in a head about 3 cm across
    with a violet centre and blue, funnel-shaped outer florets. The bracts have a short brownish
    or silvery fringe.
facts:
  de: >-
    Seit Jahrhunderten begleitet sie das Wintergetreide, wurde aber durch Saatgutreinigung und
    Herbizide vielerorts selten. Heute wird sie in Buntbrachen und Blühstreifen eingesät. Die
    großen Randblüten sind unfruchtbar und dienen nur der Werbung.
  en: >-
    It has accompanied winter cereals for centuries, but seed cleaning and herbicides made it
    scarce in many places. Today it is sown in wildflower strips. The large outer florets are
    sterile and serve only as advertisement.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [annual]
  underground_organ: [taproot]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [blue]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [20_to_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [2_to_5, 6_to_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [tubular_only]
  involucre_rows: [overlapping]
  involucre_tips: [fringed]
  involucre_hairs: [hairless, woolly]
  receptacle_scales: [present]
  leaf_arrangement: [alternate]
  leaf_shape: [linear, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [entire]
  leaf_length: [5_to_15_cm]
  leaf_tip: [pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [midrib_only]
  leaf_hairs: [felted]
  leaf_color: [gray, green]
  leaf_underside: [white_hairy]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [felted]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [egg]
  fruit_appendage: [hair_tuft]
  pappus: [scales]
  habitat: [arable, ruderal]
  altitude: [colline, montane]
  soil_moisture: [dry, fresh]
  soil_reaction: [acidic, neutral]
  light: [sun]
